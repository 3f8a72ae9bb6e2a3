import Row from '../Row';
import Typography from '../Typography';

const TEXT_PROPS = {
  regular: {
    label: { variant: 'detail', color: 'muted' },
    value: { variant: 'detail', weight: 'medium' },
  },
  highlight: {
    label: { variant: 'detail', weight: 'semibold', color: 'primaryText' },
    value: { variant: 'detail', weight: 'semibold', color: 'primaryText' },
  },
  total: { label: { variant: 'label' }, value: { variant: 'title' } },
};

/** One line of a price breakdown or receipt, which a screen reader reads as a whole. */
export default function AmountRow({ label, value, variant = 'regular' }) {
  return (
    <Row wrap spread accessible role="group" aria-label={`${label}, ${value}`}>
      <Typography {...TEXT_PROPS[variant].label}>{label}</Typography>
      <Typography tabular {...TEXT_PROPS[variant].value}>
        {value}
      </Typography>
    </Row>
  );
}
