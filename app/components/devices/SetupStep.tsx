import {StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface SetupStepProps {
  number: number;
  title: string;
  body: string;
}

const SetupStep = ({number, title, body}: SetupStepProps) => (
  <Row gap="md" style={styles.step}>
    <View style={styles.disc}>
      <Txt weight="bold" color="white" centered maxFontSizeMultiplier={1}>
        {number}
      </Txt>
    </View>
    <View style={styles.words}>
      <Txt variant="heading" role="heading">
        {title}
      </Txt>
      <Txt variant="detail" color="muted">
        {body}
      </Txt>
    </View>
  </Row>
);

const styles = StyleSheet.create({
  step: {alignItems: 'flex-start', marginTop: space.xs},
  disc: {
    width: 28,
    height: 28,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.blue,
  },
  words: {flex: 1},
});

export default SetupStep;
