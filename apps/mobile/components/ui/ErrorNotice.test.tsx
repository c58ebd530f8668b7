import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { ApiError } from '@/lib/api/errors';

import { ErrorNotice } from './ErrorNotice';

test('a failure is announced when it appears', () => {
  const error = new ApiError('offline');
  render(<ErrorNotice error={null} />);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  screen.rerender(<ErrorNotice error={error} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(getErrorMessage(error));
});
