import type {NewLogParams} from '../../domain/logDefaults';
import type {Photo} from '../../domain/records';
import {LogEditorScreen} from '../../screens/logEditor/LogEditorScreen';
import {LogDetailScreen} from '../../screens/logs/LogDetailScreen';
import {PhotoViewerScreen} from '../../screens/photos/PhotoViewerScreen';
import {Stack} from '../stack';

export type LogParams = {
  /** `logId` is a log or a draft to edit. The other parameters fill in a new log. */
  LogEditor: ({logId?: string} & NewLogParams) | undefined;
  LogDetail: {logId: string};
  PhotoViewer: {photos: Photo[]; index: number};
};

export const LOG_SCREENS = (
  <>
    <Stack.Screen name="LogEditor" component={LogEditorScreen} />
    <Stack.Screen name="LogDetail" component={LogDetailScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // The back gesture of iOS would take the swipe to the previous photo.
      options={{animation: 'fade', gestureEnabled: false}}
    />
  </>
);
