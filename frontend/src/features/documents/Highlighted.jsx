import { Text as NativeText } from 'react-native';
import { splitByMatches } from '#common/highlight.js';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/PreferencesContext';

/** Text with the words of the search `q` marked. */
export function Highlighted({ text, q, ...props }) {
  const { tones, font } = useTheme();
  const mark = [font.bold, { color: tones.amber.text, backgroundColor: tones.amber.fill }];
  return (
    <Text {...props}>
      {splitByMatches(text, q).map((part, index) =>
        part.matches ? (
          <NativeText key={index} style={mark} testID="match">
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
