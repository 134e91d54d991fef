import { createFillStep, scrollToEnd, scrubChart, type Scene } from './scene';

const HOLDING_PATH = '/holdings/00000000-0000-4000-8000-000000000001';

const RING_STEPS = [
  'Form: Coin',
  'Jewellery',
  createFillStep({
    Name: 'Wedding ring',
    'Gross weight, each': '10',
    Purity: '22',
    'Stones, each': '1',
  }),
  'Bedroom',
];

const SCRAP_STEPS = [
  'Add item',
  'Add item',
  createFillStep({
    "Dealer's offer": '1500',
    'Karat, item 3': '22',
    'Gross g, item 3': '10',
    'Stones g, item 3': '1',
    'Karat, item 2': '18',
    'Gross g, item 2': '6.2',
    'Stones g, item 2': '0.4',
    'Gross g, item 1': '18.4',
  }),
];

export const LEDGER_SCENES: Scene[] = [
  { name: 'portfolio', url: '/?ledger=sample' },
  { name: 'portfolio-empty', url: '/?ledger=empty' },
  { name: 'portfolio-first-load', url: '/?ledger=empty&spot=slow', steps: [scrollToEnd] },
  { name: 'portfolio-offline', url: '/?ledger=sample&spot=fail' },
  { name: 'portfolio-incomplete', url: '/?ledger=sample&spot=missing-metal' },
  { name: 'portfolio-stealth', url: '/?ledger=sample', steps: ['Hide values'] },
  { name: 'portfolio-extreme', url: '/?ledger=extreme', steps: [scrollToEnd] },
  { name: 'holdings', url: '/holdings?ledger=sample' },
  { name: 'holdings-empty', url: '/holdings?ledger=empty' },
  { name: 'holdings-filters', url: '/holdings?ledger=sample', steps: ['Filters', 'Coin'] },
  { name: 'holdings-sort', url: '/holdings?ledger=sample', steps: [/^Sort/] },
  {
    name: 'holdings-no-results',
    url: '/holdings?ledger=sample',
    steps: [createFillStep({ 'Search holdings': 'ducat' })],
  },
  { name: 'holdings-stealth', url: '/?ledger=sample', steps: ['Hide values', 'Holdings'] },
  { name: 'holdings-extreme', url: '/holdings?ledger=extreme&spot=fail' },
  { name: 'detail', url: `${HOLDING_PATH}?ledger=sample` },
  { name: 'detail-end', url: `${HOLDING_PATH}?ledger=sample`, steps: [scrollToEnd] },
  { name: 'detail-delete', url: `${HOLDING_PATH}?ledger=sample`, steps: ['Delete holding'] },
  { name: 'detail-extreme', url: `${HOLDING_PATH}?ledger=extreme` },
  { name: 'detail-missing', url: `${HOLDING_PATH}?ledger=empty` },
  {
    name: 'detail-stealth',
    url: '/?ledger=sample',
    steps: ['Hide values', 'Holdings', /^Sovereign/],
  },
  { name: 'form-new', url: '/holdings/new?ledger=sample', steps: RING_STEPS },
  {
    name: 'form-errors',
    url: '/holdings/new?ledger=empty',
    steps: [createFillStep({ 'Gross weight, each': '1,250' }), 'Save'],
  },
  { name: 'form-saved', url: '/holdings/new?ledger=sample', steps: [...RING_STEPS, 'Save'] },
  { name: 'form-edit', url: `${HOLDING_PATH}/edit?ledger=sample` },
  {
    name: 'form-purchase',
    url: `${HOLDING_PATH}/edit?ledger=sample`,
    steps: [createFillStep({ 'Spot on the day': '1900' })],
  },
  {
    name: 'form-stealth',
    url: '/?ledger=sample',
    steps: ['Hide values', 'Holdings', /^Sovereign/, 'Edit'],
  },
  { name: 'catalogue', url: '/catalogue?ledger=empty' },
  {
    name: 'catalogue-no-results',
    url: '/catalogue?ledger=empty',
    steps: [createFillStep({ 'Search the catalogue': 'doubloon' })],
  },
  {
    name: 'dispose',
    url: `${HOLDING_PATH}/dispose?ledger=sample`,
    steps: [createFillStep({ 'Proceeds, in total': '640' })],
  },
  {
    name: 'dispose-errors',
    url: `${HOLDING_PATH}/dispose?ledger=sample`,
    steps: [createFillStep({ Quantity: '9' }), 'Save'],
  },
  { name: 'dispose-correction', url: '/disposals?ledger=sample', steps: [/Gifted/] },
  {
    name: 'scrap',
    url: '/scrap?ledger=empty',
    steps: [...SCRAP_STEPS, (page) => page.getByText('Scrap calculator').click()],
  },
  { name: 'scrap-empty', url: '/scrap?ledger=empty' },
  {
    name: 'scrap-offline',
    url: '/scrap?ledger=sample&spot=fail',
    steps: [...SCRAP_STEPS, scrollToEnd],
  },
  { name: 'scrap-stealth', url: '/?ledger=sample', steps: ['Hide values', 'Scrap'] },
  { name: 'reports', url: '/reports?ledger=sample' },
  {
    name: 'reports-scrubbing',
    url: '/reports?ledger=100',
    steps: ['Location', 'Fine weight', 'All time', scrubChart],
  },
  { name: 'reports-empty', url: '/reports?ledger=empty&spot=fail' },
  {
    name: 'reports-first-day',
    url: '/?ledger=empty',
    steps: ['Add your first piece', /^Choose from/, /^Sovereign/, 'Save', 'Reports'],
  },
  { name: 'reports-incomplete', url: '/reports?ledger=sample&spot=missing-metal' },
  { name: 'reports-stealth', url: '/?ledger=sample', steps: ['Hide values', 'Reports'] },
  { name: 'metal', url: '/metals/gold?ledger=sample' },
  { name: 'metal-extreme', url: '/metals/gold?ledger=extreme' },
  {
    name: 'metal-enter-price',
    url: '/metals/palladium?ledger=sample&spot=fail',
    steps: ['Enter a price'],
  },
  { name: 'premiums', url: '/premiums?ledger=sample' },
  { name: 'premiums-empty', url: '/premiums?ledger=empty' },
  { name: 'premiums-extreme', url: '/premiums?ledger=extreme' },
  { name: 'disposals', url: '/disposals?ledger=sample' },
  { name: 'disposals-empty', url: '/disposals?ledger=empty' },
  { name: 'disposals-extreme', url: '/disposals?ledger=extreme' },
  { name: 'insurance', url: '/insurance?ledger=sample' },
  { name: 'insurance-empty', url: '/insurance?ledger=empty' },
  { name: 'insurance-options', url: '/insurance?ledger=sample', steps: ['Schedule options'] },
  {
    name: 'insurance-stealth',
    url: '/?ledger=sample',
    steps: ['Hide values', 'Reports', 'Insurance schedule'],
  },
];
