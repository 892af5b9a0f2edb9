import { formatMoney } from '../rules/money';
import { formatCount } from '../rules/text';
import { formatDateWithYear } from '../rules/time';
import { joinDetails } from './labels';

const GROUP_LABELS = {
  passes: 'Passes',
  tables: 'Tables',
  bar: 'Bar',
  door: 'Door',
  card: 'Card',
  cash: 'Cash',
};

/** The night report as a printable document. The screen shows the same sections. */
export function toNightReportDocument(report) {
  const { totals } = report;
  const formatAmount = (amount) => formatMoney(amount, report.currency);
  const createRow = (label, amount, fields) => ({ label, value: formatAmount(amount), ...fields });
  const describeGroup = ({ saleCount, refunded }, ...details) => ({
    detail: joinDetails(
      formatCount(saleCount, 'sale'),
      refunded > 0 && `${formatAmount(refunded)} refunded`,
      ...details,
    ),
  });

  const sections = [
    {
      heading: 'Revenue by source',
      rows: [
        ...report.categories.map((group) =>
          createRow(GROUP_LABELS[group.category], group.revenue, describeGroup(group)),
        ),
        createRow('Revenue', totals.revenue, { isTotal: true }),
      ],
    },
    {
      heading: 'From charges to revenue',
      rows: [
        createRow('Charged', totals.charged),
        createRow('Less refunds', totals.refunded),
        createRow('Less tips', totals.tips),
        createRow('Revenue', totals.revenue, { isTotal: true }),
        createRow('of which fees', totals.fees),
        createRow('of which tax', totals.tax),
      ],
    },
    {
      heading: 'Takings by tender, with tips',
      rows: [
        ...report.tenders.map((group) =>
          createRow(GROUP_LABELS[group.tender], group.net, describeGroup(group)),
        ),
        createRow('Takings', totals.net, { isTotal: true }),
      ],
    },
    {
      heading: 'Takings by staff member',
      rows: report.staff.map((group) =>
        createRow(
          group.name,
          group.net,
          describeGroup(
            group,
            `${formatAmount(group.cash)} cash`,
            `${formatAmount(group.tips)} tips`,
          ),
        ),
      ),
    },
    {
      heading: 'Entries, comps and commission',
      rows: [
        { label: 'Entries', value: String(report.entryCount) },
        { label: 'Complimentary drinks', value: String(report.compCount) },
        createRow('Table credit spent', report.creditSpent),
        createRow('Promoter commission', report.commission),
      ],
    },
  ];
  return {
    title: `Night report: ${report.venueName}`,
    introLines: [
      formatDateWithYear(report.night),
      report.events.map((event) => event.title).join(', '),
    ],
    sections: sections.filter((section) => section.rows.length > 0),
  };
}
