import type { DataStimulus, TestItem, TestResult, TestSession, TestTypeSummary } from '@/api/aptitude';

const TEST_RECORD = {
  id: 'test-1',
  type: 'numerical',
  questions: 2,
  hasExtraTime: false,
  startedAt: '2027-01-10T09:00:00Z',
  deadlineAt: '2027-01-10T09:02:30Z',
} as const;

export function buildTestItem(id: string, kind: DataStimulus['kind'] = 'bar'): TestItem {
  return {
    id,
    section: null,
    instructions: 'Use the chart.',
    stimulus: {
      kind,
      title: 'Revenue by quarter',
      labels: ['Q3', 'Q4'],
      series: [{ name: 'Revenue', values: [210, 336], formattedValues: ['210', '336'] }],
    },
    stem: 'By what percentage did revenue rise?',
    options: ['37.5%', '60%'],
  };
}

export function buildTestSession(fields: Partial<TestSession> = {}): TestSession {
  const items = [buildTestItem('item-1'), buildTestItem('item-2')];
  return { ...TEST_RECORD, completedAt: null, secondsLeft: 150, items, answers: [], ...fields };
}

export function buildTestResult(fields: Partial<TestResult> = {}): TestResult {
  const topic = { id: 'percentages', label: 'Percentages', correct: 1, questions: 2 };
  return {
    ...TEST_RECORD,
    completedAt: '2027-01-10T09:02:02Z',
    correct: 1,
    percentage: 50,
    secondsUsed: 122,
    isLate: false,
    percentageChange: 20,
    isBest: true,
    topics: [topic],
    weakestTopic: topic,
    review: buildTestSession().items.map((item, index) => ({
      question: {
        ...item,
        topicLabel: topic.label,
        answerIndex: 1,
        leastIndex: null,
        explanation: '(336 − 210) ÷ 210 = 60%.',
        optionNotes: ['You divided by the new value.', null],
      },
      answer: { itemId: item.id, answerIndex: index, leastIndex: null, seconds: 61 },
      isCorrect: index === 1,
    })),
    ...fields,
  };
}

export function buildTestSummary(fields: Partial<TestTypeSummary> = {}): TestTypeSummary {
  return {
    type: 'numerical',
    secondsPerQuestion: 75,
    extraTimePercent: 25,
    completedCount: 1,
    bestPercentage: 80,
    accuracyPercentage: 80,
    unfinishedTest: null,
    ...fields,
  };
}
