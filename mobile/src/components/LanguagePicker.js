import { searchLanguages } from '@perron/locales/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNativeNameFonts } from '../i18n/fonts';
import { getDeviceLanguage } from '../i18n/i18n';
import { useLanguage } from '../i18n/useLanguage';
import { chooseLanguage } from '../stores/preferencesStore';
import { createThemedStyles } from '../theme/createThemedStyles';
import ListGroup from './ListGroup';
import Notice from './Notice';
import Row from './Row';
import SelectionMark from './SelectionMark';
import TextField from './TextField';
import Touchable from './Touchable';
import Typography from './Typography';

export default function LanguagePicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tag: currentTag } = useLanguage();
  const getNativeNameFont = useNativeNameFonts();
  const [searchText, setSearchText] = useState('');
  const [deviceTag] = useState(getDeviceLanguage);
  const languages = [...searchLanguages(searchText)].sort(
    (first, second) => Number(second.tag === deviceTag) - Number(first.tag === deviceTag),
  );

  return (
    <>
      <TextField
        hideLabel
        icon="search"
        label={t('language.search')}
        placeholder={t('planner.search')}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {languages.length === 0 ? (
        <Notice icon="search" message={t('language.noMatch')} />
      ) : (
        <ListGroup role="radiogroup" aria-label={t('language.title')}>
          {languages.map(({ tag, nativeName, englishName }) => (
            <Touchable
              key={tag}
              role="radio"
              aria-checked={tag === currentTag}
              onPress={() => chooseLanguage(tag)}
              style={[styles.option, tag === currentTag && styles.selected]}
            >
              <Row wrap spread style={styles.names}>
                <Typography
                  color={tag === currentTag ? 'primaryText' : 'text'}
                  style={{ fontFamily: getNativeNameFont(tag) }}
                >
                  {nativeName}
                </Typography>
                <Typography variant="detail" color="muted">
                  {tag === deviceTag ? t('language.device') : englishName}
                </Typography>
              </Row>
              <SelectionMark selected={tag === currentTag} />
            </Touchable>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  selected: { backgroundColor: colors.selected },
  names: { flex: 1, rowGap: 0 },
}));
