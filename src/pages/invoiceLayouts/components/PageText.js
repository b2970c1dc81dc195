import { AppText } from '../../../components/AppText';

/** An `AppText` on paper, which the device's text size does not affect. */
export function PageText(textProps) {
  return <AppText allowFontScaling={false} {...textProps} />;
}
