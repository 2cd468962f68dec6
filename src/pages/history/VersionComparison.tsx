import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';
import type { ContentComparison } from '../../i18n/recordFields/createContentComparer';
import { CandidateHeader } from './CandidateHeader';
import { FieldDifference } from './FieldDifference';
import { FieldValues } from './FieldValues';
import type { Candidate } from './listCandidates';

interface VersionComparisonProps {
  current: Candidate;
  other: Candidate;
  comparison: ContentComparison;
}

/** Two versions side by side. Against a deletion, the other version is listed in full. */
export function VersionComparison({
  current,
  other,
  comparison,
}: VersionComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [areMatchesShown, setAreMatchesShown] = useState(false);
  const { differences, matches } = comparison;
  return (
    <>
      <Card>
        <Columns>
          <CandidateHeader candidate={current} isCurrent />
          <CandidateHeader candidate={other} isCurrent={false} />
        </Columns>
      </Card>
      {current.content && other.content ? (
        <Section title={t('history.conflict.differences')} detail={String(differences.length)}>
          <Card>
            {differences.map((field) => (
              <FieldDifference key={field.label} field={field} first={current} second={other} />
            ))}
          </Card>
        </Section>
      ) : (
        <Section
          title={t('history.conflict.survivingContent', {
            letter: (current.content ? current : other).letter,
          })}
        >
          <Card>
            <FieldValues fields={differences} />
          </Card>
        </Section>
      )}
      {matches.length > 0 && !areMatchesShown && (
        <Button
          label={t('history.conflict.showShared', { count: matches.length })}
          variant="text"
          size="small"
          onPress={() => setAreMatchesShown(true)}
        />
      )}
      {matches.length > 0 && areMatchesShown && (
        <Section title={t('history.conflict.shared')} detail={String(matches.length)}>
          <Card>
            <FieldValues fields={matches} />
          </Card>
        </Section>
      )}
    </>
  );
}
