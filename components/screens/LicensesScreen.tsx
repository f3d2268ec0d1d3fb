import {type ReactNode, useState} from 'react';

import {CardList} from 'components/content/CardList';
import {ListRow} from 'components/content/ListRow';
import {Screen} from 'components/content/Screen';
import {Sheet} from 'components/content/Sheet';
import {SecondaryText} from 'components/text';
import {loadLicenseCatalog, type PackageNotice} from 'content/about/licenses';

const LIST_HEADER = (
  <SecondaryText>Aurora Alert is built on the work of these projects. Tap one to read its license.</SecondaryText>
);

function getNoticeKey({name, license}: PackageNotice): string {
  return `${name} ${license}`;
}

function getNoticeLicense({license}: PackageNotice): string {
  return license;
}

export function LicensesScreen(): ReactNode {
  const {notices, texts} = loadLicenseCatalog();
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);

  function handleClose(): void {
    setOpenNotice(null);
  }

  function renderNotice(notice: PackageNotice): ReactNode {
    function handlePress(): void {
      setOpenNotice(notice);
    }
    return <ListRow title={notice.name} onPress={handlePress} />;
  }

  return (
    <Screen title="Open-source licenses">
      <CardList
        items={notices}
        header={LIST_HEADER}
        getKey={getNoticeKey}
        getSectionTitle={getNoticeLicense}
        renderRow={renderNotice}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={handleClose}>
          {openNotice.copyright !== '' && <SecondaryText color="text">{openNotice.copyright}</SecondaryText>}
          <SecondaryText>{texts[openNotice.license]}</SecondaryText>
        </Sheet>
      )}
    </Screen>
  );
}
