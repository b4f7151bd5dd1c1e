import type {Camel} from '@midmar/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCamelSearch} from '../../utils/useCamelSearch';
import CamelPickerRow, {type PickerRowOptions} from '../camels/CamelPickerRow';
import SearchableCamels from '../camels/SearchableCamels';
import Notice from './Notice';

interface CamelPickerListProps extends PickerRowOptions {
  /** In the order to show them. Memoise it. */
  camels: readonly Camel[];
  /** Adds a filter by sex to the one by age class. */
  withSex?: boolean;
  /** Scrolls with the rows, above them. */
  header?: ReactElement;
}

/** A search field and filters over a list of any length. It scrolls itself, so keep it out of a scroll view. */
const CamelPickerList = ({
  camels,
  withSex,
  header,
  ...row
}: CamelPickerListProps) => {
  const {t} = useTranslation();
  const search = useCamelSearch(camels);
  return (
    <SearchableCamels
      search={search}
      withSex={withSex}
      renderRow={camel => <CamelPickerRow camel={camel} {...row} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Notice
          text={t(
            camels.length > 0 ? 'camels.noMatch.title' : 'camels.empty.title',
          )}
        />
      }
    />
  );
};

export default CamelPickerList;
