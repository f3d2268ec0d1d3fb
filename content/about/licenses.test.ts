import {loadLicenseCatalog} from 'content/about/licenses';
import {dependencies} from 'package.json';

const {notices, texts} = loadLicenseCatalog();

it('has a notice for every runtime dependency (regenerate with npm run data:licenses)', () => {
  const missingNames = Object.keys(dependencies).filter(name => !notices.some(notice => notice.name === name));

  expect(missingNames).toEqual([]);
});

it('has the text of every license', () => {
  expect(notices.filter(({license}) => !texts[license])).toEqual([]);
});
