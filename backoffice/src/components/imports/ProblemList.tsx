import { formatCount, formatInteger } from '@laneworth/core/format';
import { type ImportProblem, MAX_REPORTED_PROBLEMS } from '@laneworth/core/imports';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';
import { Table } from '../ui/Table';

interface ProblemListProps {
  fileName: string;
  problems: readonly ImportProblem[];
}

export function ProblemList({ fileName, problems }: ProblemListProps): ReactNode {
  const title = `${fileName} was refused`;
  if (problems.every(({ line }) => line === null)) {
    return (
      <Notice tone="bad" title={title} message={problems.map(({ cause }) => cause).join(' ')} />
    );
  }

  const count = formatCount(problems.length, 'problem');
  const summary = problems.length < MAX_REPORTED_PROBLEMS ? count : `at least ${count}`;
  return (
    <>
      <Notice tone="bad" title={title} message={`It has ${summary}. Nothing was published.`} />
      <Table label="Problems" textColumns={['Line', 'Column', 'Cause']}>
        {problems.map(({ line, column, cause }, index) => (
          <tr key={index}>
            <td>{line === null ? '' : formatInteger(line)}</td>
            <td>{column && <code>{column}</code>}</td>
            <td className="main-cell">{cause}</td>
          </tr>
        ))}
      </Table>
    </>
  );
}
