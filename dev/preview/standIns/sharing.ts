import {domToBlob} from 'modern-screenshot';
import type {SharingService} from '../../../app/services/sharing';
import {records} from './records';

/** A download serves as the share sheet. */
export const sharing: SharingService = {
  capture: async view => {
    // In a browser, a view's ref is its element.
    const png = await domToBlob(view.current as unknown as HTMLElement, {
      scale: 2,
      // A view may be laid out off the screen just to be captured.
      style: {position: 'relative', inset: '0', margin: '0'},
    });
    return png.arrayBuffer();
  },
  share: ({name, mimeType, bytes}) => {
    records.shared.push({name, mimeType});
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    link.click();
    return Promise.resolve();
  },
};
