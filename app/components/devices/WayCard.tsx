import type {DeviceType} from '@midmar/core';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../shared/Card';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import DeviceBadge from './DeviceBadge';

interface WayCardProps {
  type: DeviceType;
  title: string;
  children: ReactNode;
}

/** One of the ways to add a device. */
const WayCard = ({type, title, children}: WayCardProps) => (
  <Card>
    <Row gap="md">
      <DeviceBadge type={type} />
      <Txt variant="heading" role="heading" style={styles.title}>
        {title}
      </Txt>
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  title: {flex: 1},
});

export default WayCard;
