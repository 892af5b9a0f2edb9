import { Text as NativeText } from 'react-native';

const VARIANT_CLASSES = {
  figure: 'font-heading text-[44px] leading-[52px]',
  hero: 'font-heading text-[32px] leading-[38px]',
  title: 'font-heading text-[26px] leading-[32px]',
  price: 'font-heading text-[22px] leading-[28px]',
  section: 'font-heading text-[20px] leading-[26px]',
  button: 'font-heading text-[16px] leading-[22px]',
  card: 'font-heading text-[15px] leading-[21px]',
  body: 'font-body text-[14px] leading-[21px]',
  label: 'font-heading text-[13px] leading-[18px]',
  meta: 'font-label text-[12px] leading-[17px]',
  tiny: 'font-heading text-[11px] leading-[15px]',
  eyebrow: 'font-heading text-[11px] uppercase leading-[15px] tracking-[1.5px]',
  display: 'font-display text-[26px] leading-[32px]',
  code: 'font-heading text-[28px] leading-[36px] tracking-[2px]',
  pickupCode: 'font-heading text-[60px] leading-[72px] tracking-[4px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  fill: 'text-fill',
  white: 'text-white',
  green: 'text-green',
  amber: 'text-amber',
  red: 'text-red',
  blue: 'text-blue',
  violet: 'text-violet',
};

// These are already large, so the system's text size enlarges them less.
const LARGE_VARIANTS = ['figure', 'hero', 'title', 'price', 'display', 'code', 'pickupCode'];

export function Text({ variant = 'body', tone = 'foreground', className = '', ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.2 : 2}
      className={`web:![overflow-wrap:anywhere] ${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
