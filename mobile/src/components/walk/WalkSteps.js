import { useTranslation } from 'react-i18next';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Notice from '../Notice';
import OpenStreetMapCredit from './OpenStreetMapCredit';
import WalkStepRow from './WalkStepRow';

export default function WalkSteps({ walk, destinationLabel }) {
  const { t } = useTranslation();
  return (
    <>
      {walk.estimated && (
        <Notice
          icon="compass-outline"
          title={t('walk.estimateTitle')}
          message={t('walk.estimate')}
        />
      )}
      <ListGroup>
        {walk.steps.map((step, index) => (
          <WalkStepRow key={index} step={step} />
        ))}
        <ListRow icon="flag" tone="warning" title={destinationLabel} />
      </ListGroup>
      {!walk.estimated && <OpenStreetMapCredit />}
    </>
  );
}
