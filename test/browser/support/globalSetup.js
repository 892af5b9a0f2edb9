import { exportDevWebApp } from '../../../scripts/exportApp.js';

export default function prepareBrowserTests() {
  if (!process.env.SKIP_WEB_EXPORT) exportDevWebApp();
}
