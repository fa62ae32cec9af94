import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

const DEBOUNCE_MS = 300
const MAX_QUERY_LENGTH = 100

/** Owns the typed text, and calls `onSearch` with it once typing pauses. */
export function SearchField({ placeholder, onSearch, style, ...inputProps }) {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const [text, setText] = useState('')
  const submitSearch = useEffectEvent(() => onSearch(text.trim()))

  useEffect(() => {
    const timeoutId = setTimeout(() => submitSearch(), DEBOUNCE_MS)
    return () => clearTimeout(timeoutId)
  }, [text])

  return (
    <View style={[tw`flex-row items-center gap-3 rounded-control bg-surface-variant pl-4`, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`min-h-12 min-w-0 flex-1 font-body text-[16px] text-text`}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => setText('')} />
      )}
    </View>
  )
}
