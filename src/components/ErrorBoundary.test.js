import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

function Content({ getText }) {
  return <AppText>{getText()}</AppText>;
}

function renderFailingContent() {
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  renderScreen(
    <ErrorBoundary>
      <Content getText={getText} />
    </ErrorBoundary>,
  );
  return getText;
}

// React logs every error that a boundary catches.
let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => consoleError.mockRestore());

test('a render error shows the recovery screen', () => {
  renderFailingContent();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the recovery button renders the content again', () => {
  renderFailingContent().mockReturnValue('Home');

  fireEvent.press(screen.getByRole('button', { name: 'Reopen Registra' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
