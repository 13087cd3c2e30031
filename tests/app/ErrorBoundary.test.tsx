import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/app/ErrorBoundary';

const renderError = new Error('render failed');
const getContent = jest.fn<string, []>();

function Content() {
  return <Text>{getContent()}</Text>;
}

async function renderFailingContent(onError = jest.fn()) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  getContent.mockImplementation(() => {
    throw renderError;
  });
  await render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
}

test('a render error is reported', async () => {
  const onError = jest.fn();

  await renderFailingContent(onError);

  expect(onError).toHaveBeenCalledWith(renderError);
});

test('the button on the error screen mounts the content again', async () => {
  await renderFailingContent();
  getContent.mockReturnValue('首页内容');

  await fireEvent.press(screen.getByRole('button', { name: '返回首页' }));

  expect(screen.getByText('首页内容')).toBeOnTheScreen();
});
