import { useTranslation } from 'react-i18next'

import { Text } from '../../../ui'

export function CategoryLabel({ category }) {
  const { t } = useTranslation()
  return (
    <Text variant="overline" color="accent">
      {t(`news.categories.${category}`)}
    </Text>
  )
}
