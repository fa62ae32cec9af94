/** Styles for react-native-markdown-display, by rule name. Each replaces the library's default. */
export function createMarkdownStyles(tw) {
  const majorHeading = tw`mb-2 mt-3 font-title text-xl`
  const minorHeading = tw`mb-1 mt-2 font-title text-lg`
  const codeBlock = tw`mb-4 rounded-thumbnail bg-surface-variant p-3 font-numeric text-base`
  const listMarker = tw`w-7 font-body-bold text-accent`
  return {
    body: tw`font-body text-[18px] leading-[28px] text-text`,
    paragraph: tw`mb-4`,
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: tw`font-body-bold`,
    em: tw`font-body-italic`,
    link: tw`text-primary underline`,
    blocklink: tw`w-full`,
    blockquote: tw`mb-4 border-l-4 border-accent pl-4 pt-3 font-title text-primary`,
    bullet_list: tw`mb-2`,
    ordered_list: tw`mb-2`,
    list_item: tw`mb-2 flex-row`,
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    hr: tw`mb-6 mt-2 h-px bg-divider`,
    code_inline: tw`bg-surface-variant font-numeric`,
    code_block: codeBlock,
    fence: codeBlock,
    table: tw`mb-4 overflow-hidden rounded-thumbnail border border-b-0 border-divider text-sm`,
    thead: tw`bg-surface-variant font-body-bold`,
    tr: tw`flex-row border-b border-divider`,
    th: tw`flex-1 p-2`,
    td: tw`flex-1 p-2`
  }
}
