import {act, renderHook} from '@testing-library/react-native';
import {buildCheckIn, CLUB_ID, USER_ID} from '../../test/builders';
import {getInstant} from '../../test/clubTime';
import {createDevice} from '../../test/renderApp';
import {createApiClient} from '../services/client';
import {SyncEngine} from '../sync/SyncEngine';
import {SyncEngineContext} from './contexts';
import {useUnresolvedCheckIns} from './useCheckIns';

test('useUnresolvedCheckIns keeps its identity until its content changes', async () => {
  const {adapters} = createDevice({checkIns: [buildCheckIn()]});
  const engine = new SyncEngine({
    ...adapters,
    scope: {userId: USER_ID, clubId: CLUB_ID},
    client: createApiClient({baseUrl: adapters.apiUrl}),
  });
  await engine.sync();
  const {result} = renderHook(useUnresolvedCheckIns, {
    wrapper: ({children}) => (
      <SyncEngineContext value={engine}>{children}</SyncEngineContext>
    ),
  });
  async function readCheckInsAt(time: string) {
    adapters.clock.setTime(getInstant(time));
    await act(() => engine.sync());
    return result.current;
  }

  const open = await readCheckInsAt('08:00');
  const stillOpen = await readCheckInsAt('09:00');
  const closed = await readCheckInsAt('12:00');
  const stillClosed = await readCheckInsAt('13:00');

  expect(stillOpen).toBe(open);
  expect(closed).not.toBe(open);
  expect(stillClosed).toBe(closed);
});
