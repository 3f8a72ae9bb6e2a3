import { createBirthDateSchema } from '@perron/rules/accounts';
import { normalizeDigits } from '@perron/rules/digits';
import { getFareClass } from '@perron/rules/fareClasses';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useFontScale } from '../../theme/useFontScale';
import Row from '../Row';
import TextField from '../TextField';
import Typography from '../Typography';
import FareClassSummary from './FareClassSummary';

const DIGIT_WIDTH = 22;
const PARTS = [
  { name: 'day', length: 2, nextName: 'month' },
  { name: 'month', length: 2, nextName: 'year' },
  { name: 'year', length: 4 },
];

function splitDate(date) {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { year, month, day };
}

function joinDate({ year, month, day }) {
  if (!year && !month && !day) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/**
 * Edits the form's `birthDate`, and shows the fare class that follows from it. Typing a date
 * that lies decades back is faster than paging through a calendar.
 */
export default function BirthDateField({ control, hint }) {
  const { t } = useTranslation();
  const now = useNow();
  const fontScale = useFontScale();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'birthDate' });
  const [texts, setTexts] = useState(() => splitDate(value));
  const inputsRef = useRef({});
  const isValid = createBirthDateSchema(now).safeParse(value).success;

  useAnnouncement(fieldState.invalid && t('person.birthDateInvalid'));

  function changePart({ name, length, nextName }, text) {
    const nextTexts = { ...texts, [name]: normalizeDigits(text).replace(/\D/g, '') };
    setTexts(nextTexts);
    onChange(joinDate(nextTexts));
    if (nextName && nextTexts[name].length === length) inputsRef.current[nextName].focus();
  }

  return (
    <View role="group" aria-label={t('person.birthDate')} style={styles.field}>
      <Typography variant="label">{t('person.birthDate')}</Typography>
      <Row wrap>
        {PARTS.map((part) => (
          <View
            key={part.name}
            style={[styles.part, { flexBasis: part.length * DIGIT_WIDTH * fontScale }]}
          >
            <Typography variant="detail" color="muted">
              {t(`person.${part.name}`)}
            </Typography>
            <TextField
              hideLabel
              ref={(input) => {
                inputsRef.current[part.name] = input;
              }}
              label={t(`person.${part.name}`)}
              placeholder=""
              invalid={fieldState.invalid}
              inputMode="numeric"
              maxLength={part.length}
              value={texts[part.name]}
              onChangeText={(text) => changePart(part, text)}
            />
          </View>
        ))}
      </Row>
      {fieldState.invalid ? (
        <Typography role="alert" variant="detail" color="dangerText">
          {t('person.birthDateInvalid')}
        </Typography>
      ) : (
        <Typography variant="detail" color="muted">
          {hint}
        </Typography>
      )}
      {isValid && <FareClassSummary fareClass={getFareClass(value, now)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: 4 },
  part: { flexGrow: 1, minWidth: 88, gap: 4 },
});
