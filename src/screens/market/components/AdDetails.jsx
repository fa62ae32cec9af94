import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useTheme } from '../../../styles'
import { capitalizeFirst } from '../../../tools/text'
import { Icon, Notice, PhotoGallery, Picture, Text, useClock, useFormat } from '../../../ui'
import { useAdFormat } from '../useAdFormat'
import { AdStateTag } from './AdStateTag'

export function AdDetails({ ad, isOwner }) {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { formatAge } = useFormat()
  const { describeAdState, formatAdPrice } = useAdFormat()
  const ageText = useClock((now) => formatAge(ad.publishedAt ?? ad.createdAt, now))
  const facts = [
    { icon: 'tag-outline', text: t(`market.conditions.${ad.condition}`) },
    { icon: 'map-marker-outline', text: ad.town },
    { icon: 'clock-outline', text: capitalizeFirst(ageText) }
  ]

  return (
    <>
      {ad.photoUrls.length > 0 ? (
        <PhotoGallery
          key={ad.photoUrls.join()}
          urls={ad.photoUrls}
          thumbnailUrls={ad.thumbnailUrls}
          style={tw`aspect-8/7`}
        />
      ) : (
        <Picture icon="tag-outline" style={tw`h-32`} />
      )}
      <View style={tw`gap-1 border-b border-divider bg-surface p-4`}>
        <Text variant="overline" color="accent">
          {t(`market.categories.${ad.category}`)}
        </Text>
        <Text variant="headline" role="heading">
          {ad.title}
        </Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
          <Text variant="numberLarge" color={ad.status === 'sold' ? 'textMuted' : 'text'}>
            {formatAdPrice(ad)}
          </Text>
          {(isOwner || ad.status === 'sold') && <AdStateTag ad={ad} style={tw`self-center`} />}
        </View>
        <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1`}>
          {facts.map(({ icon, text }) => (
            <View key={icon} style={tw`shrink flex-row items-center gap-1`}>
              <Icon name={icon} size={16} />
              <Text variant="small" color="textMuted" style={tw`shrink`}>
                {text}
              </Text>
            </View>
          ))}
        </View>
        {isOwner && (
          <Notice
            tone={ad.status === 'hidden' ? 'notice' : 'info'}
            message={describeAdState(ad)}
            style={tw`mt-3`}
          />
        )}
        {ad.description !== '' && (
          <Text selectable style={tw`mt-3`}>
            {ad.description}
          </Text>
        )}
      </View>
    </>
  )
}
