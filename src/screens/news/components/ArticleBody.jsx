import { memo, useMemo } from 'react'
import { Text as NativeText, View } from 'react-native'
import Markdown, { MarkdownIt } from 'react-native-markdown-display'

import { useTheme } from '../../../styles'
import { Touchable } from '../../../ui'
import { useOpenLink } from '../hooks/useOpenLink'
import { isSafeUrl } from '../links'
import { createMarkdownStyles } from '../markdownStyles'
import { ArticleImage } from './ArticleImage'

const HEADING_RULE_NAMES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`)

const parser = MarkdownIt({ typographer: true })
parser.validateLink = isSafeUrl

const renderHeading = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles[`_VIEW_SAFE_${node.type}`]}>
    {children}
  </View>
)

const RENDER_RULES = {
  ...Object.fromEntries(HEADING_RULE_NAMES.map((ruleName) => [ruleName, renderHeading])),
  // CommonMark joins wrapped lines; the library's rule would break them.
  softbreak: () => ' ',
  image: ({ key, attributes }) => (
    <ArticleImage
      key={key}
      url={attributes.src}
      label={attributes.alt}
      caption={attributes.title}
    />
  ),
  link: ({ key, attributes }, children, _parents, styles, openLink) => (
    <NativeText key={key} role="link" style={styles.link} onPress={() => openLink(attributes.href)}>
      {children}
    </NativeText>
  ),
  blocklink: ({ key, attributes }, children, _parents, styles, openLink) => (
    <Touchable
      key={key}
      role="link"
      style={styles.blocklink}
      onPress={() => openLink(attributes.href)}
    >
      {children}
    </Touchable>
  )
}

/** Memoised because the library generates new keys, and so remounts its tree, on every render. */
export const ArticleBody = memo(function ArticleBody({ bodyMd }) {
  const { tw } = useTheme()
  const openLink = useOpenLink()
  const styles = useMemo(() => createMarkdownStyles(tw), [tw])
  return (
    <Markdown
      markdownit={parser}
      rules={RENDER_RULES}
      style={styles}
      mergeStyle={false}
      onLinkPress={openLink}
    >
      {bodyMd}
    </Markdown>
  )
})
