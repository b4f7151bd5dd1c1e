import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import Row from './Row';
import Txt from './Txt';

interface SectionTitleProps {
  title: string;
  /** An action or a status, at the end of the line. */
  children?: ReactNode;
}

const SectionTitle = ({title, children}: SectionTitleProps) => (
  <Row spread wrap style={styles.line}>
    <Txt variant="heading" role="heading">
      {title}
    </Txt>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  line: {marginTop: space.xs},
});

export default SectionTitle;
