export { FormChips, FormDate, FormStepper, FormSwitch, FormText } from './FormFields';
export { FormScreen, FormSheet, LeaveGuard, SubmitButton } from './FormFrames';
export { FormDecimal, FormMoney, FormWholeNumber } from './NumberFields';
export { ReasonSheet } from './ReasonSheet';
export { SuggestionChips } from './SuggestionChips';
