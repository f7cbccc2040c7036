import FinalizePlan from './FinalizePlan';
import Plan from './Plan';
import PlanEditor from './PlanEditor';

export default [
  {name: 'Plan', component: Plan},
  {name: 'PlanEditor', component: PlanEditor},
  {name: 'FinalizePlan', component: FinalizePlan},
];
