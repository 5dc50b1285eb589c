import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { deleteProject } from '@/src/actions/project';
import { autoWash } from '@/src/actions/wash';
import { jobProgressed } from '@/src/state/renderSlice';
import { store } from '@/src/state/store';
import { readyProject, renderApp } from '@/src/testing/renderApp';
import { appEngine } from '@/src/testing/standInAppEngine';

import { useProjectJobKind, useProjectView } from './useProject';

const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;

test('a screen follows its project through Auto Wash', async () => {
  const id = await readyProject();
  const screen = await renderApp(`/project/${id}`);
  await screen.findByTestId('verdict');
  await act(() => autoWash(id));
  expect(await screen.findByText('What Auto Wash did')).toBeTruthy();
});

test('progress does not render a screen again, and unchanged parts keep their identity', async () => {
  const id = await readyProject();
  const useScreen = jest.fn(() => ({ view: useProjectView(id), kind: useProjectJobKind(id) }));
  const { result } = renderHook(useScreen, { wrapper });
  await waitFor(() => expect(result.current.view).toBeTruthy());
  const { report, before } = result.current.view;

  const release = appEngine.hold('render');
  let washed;
  await act(async () => void (washed = autoWash(id)));
  await waitFor(() => expect(result.current.kind).toBe('wash'));
  useScreen.mockClear();
  act(() => void store.dispatch(jobProgressed({ id, progress: { stage: 'rendering', fraction: 0.9 } })));
  expect(useScreen).not.toHaveBeenCalled();

  release();
  await act(() => washed);
  expect(result.current.view.report).toBe(report);
  expect(result.current.view.before).toBe(before);
});

test('a project leaves memory with its last screen, and is null once deleted', async () => {
  const id = await readyProject();
  const first = renderHook(() => useProjectView(id), { wrapper });
  await waitFor(() => expect(first.result.current).toBeTruthy());
  first.unmount();
  await waitFor(() => expect(store.getState().library.views).toEqual({}));

  const second = renderHook(() => useProjectView(id), { wrapper });
  await act(() => deleteProject(id));
  expect(second.result.current).toBeNull();
});
