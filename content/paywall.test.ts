import {describeSaving} from 'content/paywall';

const MONTHLY = {period: 'monthly', price: 3};

describe('describeSaving', () => {
  it('rounds the annual saving down', () => {
    expect(describeSaving({period: 'annual', price: 30}, [MONTHLY])).toBe('Save 16%');
  });

  it('returns null when the annual price equals 12 monthly payments', () => {
    expect(describeSaving({period: 'annual', price: 36}, [MONTHLY])).toBeNull();
  });

  it('returns null without a monthly offering', () => {
    expect(describeSaving({period: 'annual', price: 30}, [])).toBeNull();
  });
});
