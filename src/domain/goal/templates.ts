import type { AreaInput, TypedSetup } from '../input/forms';

export type RoleId = 'sales' | 'engineering' | 'founder' | 'marketing' | 'freelancer';

export type RoleTemplate = {
  id: RoleId;
  role: string;
  goal: { title: string; measureName: string; measureUnit: string; lowerIsBetter?: true };
  areas: AreaInput[];
};

export const ROLE_TEMPLATES: RoleTemplate[] = [
  {
    id: 'sales',
    role: 'Sales',
    goal: {
      title: 'Book more qualified meetings',
      measureName: 'Meetings booked so far',
      measureUnit: 'meetings',
    },
    areas: [
      { name: 'Cold outreach', hypothesis: 'More first emails bring more meetings.' },
      { name: 'Referral asks', hypothesis: 'Warm intros book faster than cold email.' },
      { name: 'Social posts', hypothesis: 'Useful posts bring people to me.' },
    ],
  },
  {
    id: 'engineering',
    role: 'Engineering',
    goal: {
      title: 'Bring open bugs down',
      measureName: 'Open bugs',
      measureUnit: 'bugs',
      lowerIsBetter: true,
    },
    areas: [
      { name: 'Root-cause fixes', hypothesis: 'One deep fix closes several reports.' },
      { name: 'Regression tests', hypothesis: 'Tests on fragile code stop old bugs coming back.' },
      { name: 'Code review', hypothesis: 'Closer reviews catch bugs before they ship.' },
    ],
  },
  {
    id: 'founder',
    role: 'Founder',
    goal: { title: 'Grow monthly revenue', measureName: 'Monthly recurring revenue', measureUnit: '$' },
    areas: [
      { name: 'Customer calls', hypothesis: 'People I talk to during their trial go on to pay.' },
      { name: 'Onboarding', hypothesis: 'A quicker first result keeps more new customers.' },
      { name: 'Partnerships', hypothesis: 'One good partner brings customers I cannot reach.' },
    ],
  },
  {
    id: 'marketing',
    role: 'Marketing',
    goal: { title: 'Win more sign-ups', measureName: 'Sign-ups so far', measureUnit: 'sign-ups' },
    areas: [
      { name: 'Search articles', hypothesis: 'Answering buyers’ questions brings steady sign-ups.' },
      { name: 'Landing page tests', hypothesis: 'A clearer offer converts the visitors we already have.' },
      { name: 'Newsletter', hypothesis: 'Regular readers sign up and pass it on.' },
    ],
  },
  {
    id: 'freelancer',
    role: 'Freelancer',
    goal: { title: 'Raise income this quarter', measureName: 'Income so far', measureUnit: '$' },
    areas: [
      { name: 'Proposals', hypothesis: 'A few tailored proposals win more than many quick ones.' },
      { name: 'Past clients', hypothesis: 'A friendly check-in brings repeat work.' },
      { name: 'Portfolio', hypothesis: 'Case studies with results support a higher rate.' },
    ],
  },
];

export const findTemplate = (id: string | undefined): RoleTemplate | undefined =>
  ROLE_TEMPLATES.find((template) => template.id === id);

/** The setup form as a template fills it, or blank for "Write your own". */
export const startingSetup = (template: RoleTemplate | undefined): TypedSetup => ({
  goal: {
    title: '',
    measureName: '',
    measureUnit: '',
    baseline: '',
    target: '',
    targetDate: '',
    lowerIsBetter: false,
    resetsWeekly: false,
    weeklyBudgetMin: '10h',
    weekStartDay: 1,
    ...template?.goal,
  },
  areas: template?.areas ?? [{ name: '', hypothesis: '' }],
});

/** A template's last area is its smaller bet, and starts with half the time of the others. */
export const startingWeight = (template: RoleTemplate | undefined, areaName: string): number =>
  template?.areas.at(-1)?.name === areaName ? 1 : 2;
