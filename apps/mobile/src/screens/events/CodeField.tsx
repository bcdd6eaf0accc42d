import { EVENT_CODE_LENGTH } from '@orienteering/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import CodeCells from 'react-native-otp-textinput';
import { FieldFrame } from '../../components/kit';
import { font, radius, space, themedStyles, useColors } from '../../theme';
import { readEventCode } from '../../utils/joinLink';

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/**
 * The library's six inputs keep one character of a paste, and can throw on Backspace. So they show
 * the code, and one see-through input over them takes the typing, as one field to a screen reader.
 */
export function CodeField({ value, onChange, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const restingColor = error ? colors.danger : colors.fieldLine;
  const cellColors = Array.from({ length: EVENT_CODE_LENGTH }, (_, index) =>
    focused && index === value.length ? colors.brand : restingColor,
  );

  return (
    <FieldFrame label={t('events.join.code')} error={error}>
      <View>
        <View aria-hidden>
          <CodeCells
            key={value}
            defaultValue={value}
            inputCount={EVENT_CODE_LENGTH}
            tintColor={cellColors}
            offTintColor={cellColors}
            disabled
            tabIndex={-1}
            maxFontSizeMultiplier={1.2}
            containerStyle={styles.cells}
            textInputStyle={styles.cell}
          />
        </View>
        <TextInput
          aria-label={t('events.join.code')}
          value={value}
          onChangeText={(text) => onChange(readEventCode(text, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={value.length < EVENT_CODE_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.typing]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: font.bold,
    fontWeight: 'normal',
    fontSize: 24,
  },
  typing: {
    // iOS sends no touches to a view that is wholly transparent.
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    // With the text squeezed into the corner, any tap leaves the caret at its end.
    letterSpacing: -8,
  },
}));
