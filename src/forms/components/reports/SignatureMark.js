import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DRAWING } from '../../../../rules/assessments/drawing.js';
import AppText from '../../../components/AppText';
import { colors } from '../../../theme';

export const MARK_HEIGHT = 88;

/** A signature shown small, from what `describeSignature` gives. */
export default function SignatureMark({ label, status, drawing, name }) {
  if (drawing) {
    return (
      <View accessible role="img" aria-label={`${label}: ${status}`} style={styles.mark}>
        <Svg width="100%" height={MARK_HEIGHT} viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}>
          <Path
            d={drawing}
            fill="none"
            stroke={colors.text}
            strokeWidth={DRAWING.pen}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }
  return (
    <View style={styles.mark}>
      {name && (
        <AppText variant="title" align="center">
          {name}
        </AppText>
      )}
      <AppText variant={name ? 'secondary' : 'body'} align="center">
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'stretch', justifyContent: 'center', minHeight: MARK_HEIGHT },
});
