import type {Failure} from '../../models/failure';
import {useFailureText} from '../../utils/useFailureText';
import Notice from './Notice';

interface FailureNoticeProps {
  failure: Failure | null | undefined;
}

const FailureNotice = ({failure}: FailureNoticeProps) => {
  const textOf = useFailureText();
  return failure ? <Notice tone="danger" text={textOf(failure)} /> : null;
};

export default FailureNotice;
