import { Notice } from './Notice';

/**
 * Shows why a request failed, and nothing without a `message`.
 * @param {{ message?: string | null, style?: object }} props
 */
export function ErrorNotice({ message, style }) {
  return message ? <Notice tone="error" title={message} style={style} /> : null;
}
