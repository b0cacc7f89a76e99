import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { useTheme } from '../../contexts/ThemeContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing, typography } from '../../theme';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Opens only web links and loads no image. Raw HTML is shown as text. */
class ArticleRenderer extends Renderer {
  constructor(openUrl) {
    super();
    this.openUrl = openUrl;
  }

  heading(children, style) {
    return (
      <Text key={this.getKey()} role='heading' style={style}>
        {children}
      </Text>
    );
  }

  link(children, url, style) {
    if (!WEB_URL_PATTERN.test(url)) return this.text(children);

    return (
      <Text
        key={this.getKey()}
        role='link'
        style={style}
        onPress={() => this.openUrl(url)}
      >
        {children}
      </Text>
    );
  }

  image() {
    return null;
  }

  linkImage() {
    return null;
  }
}

function createMarkdownStyles(colors) {
  const text = { fontSize: 17, lineHeight: 27, color: colors.contentSecondary };
  const createHeading = variant => ({
    ...typography[variant],
    fontWeight: typography[variant].fontWeight,
    color: colors.contentPrimary,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingBottom: 0,
    borderBottomWidth: 0,
  });

  return {
    text,
    em: text,
    strikethrough: text,
    li: { ...text, paddingBottom: spacing.inline },
    strong: { ...text, fontWeight: '600', color: colors.contentPrimary },
    link: {
      ...text,
      fontStyle: 'normal',
      color: colors.contentAccent,
      textDecorationLine: 'underline',
    },
    paragraph: { paddingTop: 0, paddingBottom: spacing.cardGap },
    h1: createHeading('title'),
    h2: createHeading('title'),
    h3: createHeading('heading'),
    h4: createHeading('bodyStrong'),
    blockquote: { borderLeftColor: colors.actionPrimary, opacity: 1 },
  };
}

export function ArticleBody({ markdown }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const options = useMemo(
    () => ({
      renderer: new ArticleRenderer(openLink),
      styles: createMarkdownStyles(colors),
      theme: {
        colors: {
          text: colors.contentPrimary,
          link: colors.contentAccent,
          code: colors.surfaceInset,
          border: colors.borderSubtle,
        },
      },
    }),
    [colors, openLink]
  );

  return <View>{useMarkdown(markdown, options)}</View>;
}
