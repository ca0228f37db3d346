import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineTokens } from './markdown-inline';
import { MarkdownTable } from './markdown-table';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useToneColors } from '../../ui/theme/theme';
import { RADIUS, type Activity } from '../../ui/theme/tokens';
import { ListItem } from '../guidance/list-item';

/** The tone of `AdviceNotice`, whatever the article's own tone is. */
const WARNING_TONE = 'bottle';

function List({ list, tone }: { list: Tokens.List; tone: Activity }): ReactNode {
  return (
    <Column role="list" gap={12}>
      {list.items.map(({ tokens }, index) => (
        <ListItem
          key={index}
          tone={tone}
          textVariant="reading"
          number={list.start === '' ? undefined : list.start + index}
        >
          <Blocks tokens={tokens} tone={tone} />
        </ListItem>
      ))}
    </Column>
  );
}

function Warning({ tokens }: { tokens: Token[] }): ReactNode {
  const { tint } = useToneColors(WARNING_TONE);
  return (
    <Row
      role="note"
      gap={12}
      align="flex-start"
      style={[styles.warning, { backgroundColor: tint }]}
    >
      <View style={styles.warningIcon}>
        <Icon glyph={CircleAlert} color={WARNING_TONE} />
      </View>
      <Column flex={1} gap={8}>
        <Blocks tokens={tokens} tone={WARNING_TONE} />
      </Column>
    </Row>
  );
}

function Block({ token, tone }: { token: MarkedToken; tone: Activity }): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <Text
          variant={token.depth <= 2 ? 'heading' : 'button'}
          role="heading"
          style={styles.heading}
        >
          <InlineTokens tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text variant="reading">
          <InlineTokens tokens={token.tokens ?? [token]} />
        </Text>
      );
    case 'code':
      return <Text variant="reading">{token.text}</Text>;
    case 'list':
      return <List list={token} tone={tone} />;
    case 'table':
      return <MarkdownTable table={token} tone={tone} />;
    case 'blockquote':
      return <Warning tokens={token.tokens} />;
    default:
      return null;
  }
}

function Blocks({ tokens, tone }: { tokens: Token[]; tone: Activity }): ReactNode {
  // Only an extension produces a token that is not a `MarkedToken`.
  return tokens.map((token, index) => (
    <Block key={index} token={token as MarkedToken} tone={tone} />
  ));
}

/** Renders `markdown` with native components. A block quote is a warning, and HTML is dropped. */
export function Markdown({ markdown, tone }: { markdown: string; tone: Activity }): ReactNode {
  const tokens = useMemo(() => lexer(markdown), [markdown]);
  return (
    <Column gap={16}>
      <Blocks tokens={tokens} tone={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 14, marginBottom: -4 },
  warning: { padding: 16, borderRadius: RADIUS.control },
  warningIcon: { marginTop: 2 },
});
