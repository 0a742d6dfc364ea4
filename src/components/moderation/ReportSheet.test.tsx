import { act, fireEvent, screen } from '@testing-library/react-native';

import { AnswerCard } from '@/components/chat/message/AnswerCard';
import { AppError } from '@contracts/errors';
import { SUBMIT_REPORT } from '@contracts/submissions';

import { ReportSheet } from './ReportSheet';
import { buildAnswer, buildQuestion } from '../../../tests/support/builders';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

const question = buildQuestion();
const answer = buildAnswer({ questionId: question.id });

async function pressButton(label: string) {
  // A dialog has its own window on a phone, but here it is inside the screens that a sheet hides.
  fireEvent.press(screen.getByLabelText(label, { includeHiddenElements: true }));
  await advanceTime();
}

async function openReportSheet({ isTemporary = false, comment = 'A typo' } = {}) {
  const submitReport = jest.fn().mockResolvedValue({});
  const { runtime } = await renderScreen(
    <>
      <AnswerCard answer={answer} />
      <ReportSheet />
    </>,
    { handlers: { [SUBMIT_REPORT.path]: submitReport } },
  );
  act(() => runtime.chat.store.setState({ isTemporary, messages: [question, answer] }));
  await pressButton('Report');
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), comment);
  return { submitReport };
}

async function sendReport() {
  fireEvent.press(screen.getByText('Wrong'));
  await pressButton('Send report');
}

it('sends the ID of a stored answer, not its text', async () => {
  const { submitReport } = await openReportSheet();

  await sendReport();

  expect(submitReport).toHaveBeenCalledWith(
    expect.objectContaining({ messageId: answer.id, temporaryExchange: null }),
  );
});

it('requires a category', async () => {
  await openReportSheet();

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

it('rejects a comment of 1,001 characters', async () => {
  await openReportSheet({ comment: 'a'.repeat(1_001) });

  await sendReport();

  expect(screen.getByText('Please shorten this to 1,000 characters.')).toBeOnTheScreen();
});

it('shows a failure beside the kept comment', async () => {
  const { submitReport } = await openReportSheet();
  submitReport.mockRejectedValue(new AppError('rate_limited'));

  await sendReport();

  expect(screen.getByText(/Too many requests/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A typo')).toBeOnTheScreen();
});

it('restores the comment when discarding is declined', async () => {
  await openReportSheet();

  await pressButton('Close');
  await pressButton('Keep writing');

  expect(screen.getByDisplayValue('A typo')).toBeOnTheScreen();
});

it('sends nothing from a temporary chat before the user agrees', async () => {
  const { submitReport } = await openReportSheet({ isTemporary: true });

  await sendReport();

  expect(submitReport).not.toHaveBeenCalled();
});

it('sends the temporary exchange once the user agrees', async () => {
  const { submitReport } = await openReportSheet({ isTemporary: true });
  await sendReport();

  await pressButton('Agree and send');

  expect(submitReport.mock.calls[0][0].temporaryExchange).toMatchObject({
    question: 'What is sabr?',
    answer: 'Sabr is steadfastness.',
  });
});
