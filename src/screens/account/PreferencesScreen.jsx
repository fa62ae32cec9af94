import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { INPUT_LIMITS, preferencesChanged, selectAppearance, selectIsMember } from '../../store'
import { useTheme } from '../../styles'
import { Screen, SectionTitle, Text, useFormat } from '../../ui'
import { ChoiceRow } from './components/ChoiceRow'
import { HomeSpotRow } from './components/HomeSpotRow'
import { NotificationRows } from './components/NotificationRows'

export function PreferencesScreen() {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { unit, language } = useFormat()
  const dispatch = useDispatch()
  const appearance = useSelector(selectAppearance)
  const isMember = useSelector(selectIsMember)

  const bindChoice = (key, labelPrefix) => ({
    title: t(`account.preferences.${key}`),
    options: INPUT_LIMITS.ProfileInput[key].enum.map((value) => ({
      value,
      label: t(`${labelPrefix}.${value}`)
    })),
    onChange: (value) => dispatch(preferencesChanged({ [key]: value }))
  })

  return (
    <Screen title={t('account.preferences.title')}>
      <ScrollView>
        <SectionTitle>{t('account.preferences.windSection')}</SectionTitle>
        <ChoiceRow icon="speedometer" value={unit} {...bindChoice('units', 'units')} />
        <HomeSpotRow />

        <SectionTitle>{t('account.preferences.displaySection')}</SectionTitle>
        <ChoiceRow
          icon="translate"
          value={language}
          {...bindChoice('language', 'account.preferences.languages')}
        />
        <ChoiceRow
          icon="theme-light-dark"
          value={appearance}
          {...bindChoice('appearance', 'account.preferences.appearances')}
        />

        {isMember && <NotificationRows />}

        <Text variant="small" color="textMuted" style={tw`p-4`}>
          {t(isMember ? 'account.preferences.memberHint' : 'account.preferences.visitorHint')}
        </Text>
      </ScrollView>
    </Screen>
  )
}
