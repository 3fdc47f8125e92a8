import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { type Encoding, ENCODING_NAMES, ENCODINGS } from '@/lib/subtitles/encodings';

interface SubtitleEncodingPickerProps {
  detected: Encoding;
  chosen?: Encoding;
  /** Called without an encoding for Automatic. */
  onChange: (encoding?: Encoding) => void;
}

/** The list opens in place and stays open, so that the user can try encodings against the picture. */
export function SubtitleEncodingPicker({
  detected,
  chosen,
  onChange,
}: SubtitleEncodingPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const currentName = chosen ? ENCODING_NAMES[chosen] : 'Automatic';
  return (
    <View>
      <Touchable
        aria-label={`Text encoding: ${currentName}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="section">Encoding</Text>
        <Text variant="label" color="primaryText" style={styles.value}>
          {currentName}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primaryText" />
      </Touchable>
      {isExpanded && (
        <View role="radiogroup" aria-label="Text encoding">
          <OptionRow
            label="Automatic"
            detail={ENCODING_NAMES[detected]}
            isSelected={!chosen}
            onPress={() => onChange()}
          />
          {ENCODINGS.map((encoding) => (
            <OptionRow
              key={encoding}
              label={ENCODING_NAMES[encoding]}
              isSelected={encoding === chosen}
              onPress={() => onChange(encoding)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, textAlign: 'right' },
});
