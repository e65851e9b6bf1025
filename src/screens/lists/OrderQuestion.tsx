import type { ReactNode } from 'react';
import type { OpenOrder } from '@/formats/lists';
import { formatDate, t } from '@/language';
import type { DateOrder } from '@/model/dateSpelling';
import { Chip, ChipRow } from '@/ui';
import { OfferCard } from '../shared/OfferCard';

interface OrderQuestionProps {
  question: OpenOrder;
  answer?: DateOrder;
  onAnswer(order: DateOrder): void;
}

export function OrderQuestion({ question, answer, onAnswer }: OrderQuestionProps): ReactNode {
  const { column, value, readings } = question;
  const text = t('lists.order.question', { column, value });
  return (
    <OfferCard title={t('lists.order.title')} text={text}>
      <ChipRow role="radiogroup" label={text}>
        {readings.map(({ date, order }) => (
          <Chip
            key={order}
            role="radio"
            label={formatDate(date, 'long')}
            selected={order === answer}
            onPress={() => onAnswer(order as DateOrder)}
          />
        ))}
      </ChipRow>
    </OfferCard>
  );
}
