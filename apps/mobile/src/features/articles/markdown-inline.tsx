import { isHttpsUrl } from '@baby-tracker/domain';
import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { attachUnits } from '../../ui/attach-units';
import { TYPOGRAPHY } from '../../ui/theme/tokens';
import { useOpenLink } from '../guidance/use-open-link';

function InlineLink({ token }: { token: Tokens.Link }): ReactNode {
  const openLink = useOpenLink();
  const content = <InlineTokens tokens={token.tokens} />;
  if (!isHttpsUrl(token.href)) {
    return content;
  }
  return (
    <NativeText role="link" onPress={() => void openLink(token.href)} style={styles.link}>
      {content}
    </NativeText>
  );
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'text':
      // marked sets `escaped` on the content of an element such as <script>.
      return token.escaped ? null : attachUnits(token.text.replaceAll('\n', ' '));
    case 'escape':
    case 'codespan':
    case 'image':
      return token.text;
    case 'br':
      return '\n';
    case 'strong':
    case 'em':
    case 'del':
      return (
        <NativeText style={styles[token.type]}>
          <InlineTokens tokens={token.tokens} />
        </NativeText>
      );
    case 'link':
      return <InlineLink token={token} />;
    default:
      return null;
  }
}

/** Inherits its size and color from a parent `Text`. HTML is dropped, and an image is its alt text. */
export function InlineTokens({ tokens }: { tokens: Token[] }): ReactNode {
  // Only an extension produces a token that is not a `MarkedToken`.
  return tokens.map((token, index) => <InlineToken key={index} token={token as MarkedToken} />);
}

const styles = StyleSheet.create({
  strong: { fontFamily: TYPOGRAPHY.label.fontFamily },
  // The app bundles no italic font.
  em: { fontFamily: TYPOGRAPHY.caption.fontFamily },
  del: { textDecorationLine: 'line-through' },
  link: { fontFamily: TYPOGRAPHY.label.fontFamily, textDecorationLine: 'underline' },
});
