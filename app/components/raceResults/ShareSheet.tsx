import {exportQuerySchema, type ExportQuery} from '@midmar/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ImageIcon from 'lucide-react-native/icons/image';
import Route from 'lucide-react-native/icons/route';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../assets/theme';
import {useServices} from '../../context/ServicesContext';
import {exportRound} from '../../redux/actions/rounds';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsOffline} from '../../redux/selectors';
import {useAction} from '../../utils/useAction';
import {hasData} from '../runs/run';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import Notice from '../shared/Notice';
import Row from '../shared/Row';
import Sheet from '../shared/Sheet';
import Txt from '../shared/Txt';
import ResultCard, {type SharedResult} from './ResultCard';

interface ShareSheetProps extends SharedResult {
  onClose: () => void;
}

type FileKind = ExportQuery['format'] | 'png';

const FILES = {
  png: {icon: ImageIcon, mimeType: 'image/png'},
  csv: {icon: FileSpreadsheet, mimeType: 'text/csv'},
  gpx: {icon: Route, mimeType: 'application/gpx+xml'},
} as const;

/** In any script, this many letters fit the 255 bytes of a file's name. */
const NAME_LETTERS = 56;

const ShareSheet = ({onClose, ...result}: ShareSheetProps) => {
  const {race, round, finisher} = result;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {sharing} = useServices();
  const offline = useAppSelector(selectIsOffline);
  const card = useRef<View>(null);
  const [lastKind, setLastKind] = useState<FileKind>();

  const share = useAction(async (kind: FileKind) => {
    setLastKind(kind);
    const subject = Array.from(kind === 'png' ? finisher.name : round.name);
    await sharing.share({
      name: `${race.date} ${subject.slice(0, NAME_LETTERS).join('')}.${kind}`,
      mimeType: FILES[kind].mimeType,
      bytes: await (kind === 'png'
        ? sharing.capture(card)
        : dispatch(exportRound(round.id, kind))),
    });
  });

  const buttonFor = (kind: FileKind) => ({
    icon: FILES[kind].icon,
    title: t(`results.share.${kind}`),
    busy: share.pending && lastKind === kind,
    onPress: () => share.run(kind),
  });

  return (
    <Sheet title={t('results.share.title')} onClose={onClose}>
      {hasData(finisher) && (
        <>
          <View style={styles.preview}>
            <ResultCard ref={card} {...result} />
          </View>
          <Button {...buttonFor('png')} />
        </>
      )}
      <FailureNotice failure={share.failure} />
      <Row wrap>
        {exportQuerySchema.shape.format.options.map(kind => (
          <Button
            key={kind}
            grow
            kind="outline"
            disabled={offline}
            {...buttonFor(kind)}
          />
        ))}
      </Row>
      {offline ? (
        <Notice icon={CloudOff} text={t('results.share.offline')} />
      ) : (
        <Txt variant="caption" color="muted" centered>
          {t('results.share.online')}
        </Txt>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  preview: {overflow: 'hidden', borderRadius: radius.card},
});

export default ShareSheet;
