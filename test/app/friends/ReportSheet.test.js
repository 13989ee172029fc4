import { act, screen } from '@testing-library/react-native';

import ReportSheet from '../../../src/views/friends/ReportSheet';
import { createTestContext } from '../support/createTestContext';
import { ANA, YUSUF } from '../support/exampleData';
import { createRefusingCaller, pressButton, pressByRole, typeInto } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

const COMMENT_LABEL = 'Comment (optional)';
const USER_TARGET = { userId: ANA.id };

const renderSheet = async (target, options) => {
  const onClose = jest.fn();
  const context = renderInApp(
    <ReportSheet target={target} onClose={onClose} />,
    createTestContext(options),
  );
  await screen.findByLabelText(COMMENT_LABEL);
  return { ...context, onClose };
};

const reopenSheet = async target => {
  screen.rerender(<ReportSheet target={null} onClose={jest.fn()} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  screen.rerender(<ReportSheet target={target} onClose={jest.fn()} />);
  await screen.findByLabelText(COMMENT_LABEL);
};

test('needs a category', async () => {
  await renderSheet(USER_TARGET);

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('reports a message with its category and comment', async () => {
  const target = { userId: ANA.id, conversationId: 'group', messageId: 'message' };
  const { callFunction, onClose } = await renderSheet(target);
  await pressByRole('radio', 'Spam or scam');
  typeInto(COMMENT_LABEL, ' Sells tickets ');

  await pressButton('Send report');

  expect(callFunction).toHaveBeenCalledWith('createReport', {
    ...target,
    category: 'spam',
    comment: 'Sells tickets',
  });
  expect(onClose).toHaveBeenCalled();
});

test('keeps the comment when the report fails', async () => {
  const { onClose } = await renderSheet(USER_TARGET, {
    callFunction: createRefusingCaller('unreachable'),
  });
  await pressByRole('radio', 'Something else');
  typeInto(COMMENT_LABEL, 'Pretends to be me');

  await pressButton('Send report');

  expect(await screen.findByText(/Can’t reach Tillthen/)).toBeOnTheScreen();
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Pretends to be me');
  expect(onClose).not.toHaveBeenCalled();
});

test('names the limit of an over-long comment', async () => {
  await renderSheet(USER_TARGET);

  typeInto(COMMENT_LABEL, 'x'.repeat(1001));

  expect(screen.getByText('Keep the comment to 1,000 characters.')).toBeOnTheScreen();
});

test('restores an unsent comment for the same target', async () => {
  await renderSheet(USER_TARGET);
  typeInto(COMMENT_LABEL, 'Pretends to be me');

  await reopenSheet(USER_TARGET);

  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Pretends to be me');
});

test('starts with an empty comment for another target', async () => {
  await renderSheet(USER_TARGET);
  typeInto(COMMENT_LABEL, 'Pretends to be me');

  await reopenSheet({ userId: YUSUF.id });

  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('');
});
