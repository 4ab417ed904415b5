import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary.tsx';
import { FeedbackProvider } from './feedback/FeedbackProvider.tsx';

test('a rendering error is reported, and Continue mounts the screens again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { recordError: jest.fn() };
  const error = new Error('render failed');
  const Content = jest.fn(() => {
    throw error;
  });
  render(
    <FeedbackProvider>
      <ErrorBoundary crashReporter={crashReporter}>
        <Content />
      </ErrorBoundary>
    </FeedbackProvider>,
  );
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);

  Content.mockImplementation(() => <Text>Properties</Text>);
  fireEvent.press(screen.getByLabelText('Continue'));
  expect(await screen.findByText('Properties')).toBeOnTheScreen();
});
