import { useTranslation } from 'react-i18next';

import { getFieldLabel } from '../../../entities/labels';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord, useSettings } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { formatAddressLines } from '../../../utils/address';
import { createMailUrl, createPhoneUrl } from '../../../utils/contactLinks';

/**
 * @param {import('../../../entities/types').EntityRecord} customer
 * @returns {import('../components/DetailRow').DetailRowProps[]} Without the empty details.
 */
export function useDetailRows(customer) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { formatPercent } = useFormatters();
  const showToast = useToast();
  const addressLines = formatAddressLines(customer, useSettings()?.addressFormat);
  const paymentTerm = useRecord('paymentTerm', customer.paymentTermId);
  const taxCode = useRecord('taxCode', customer.taxCodeId);
  const { phone, email } = customer;

  const describeField = (fieldName, value) => ({
    label: getFieldLabel('customer', fieldName, t),
    value,
  });
  const createLinkAction = (name, icon, url) =>
    url && {
      icon,
      label: t(`customers.${name}`),
      onPress: () =>
        links.openUrl(url).catch(() => showToast({ message: t(`customers.${name}Failed`) })),
    };

  const rows = [
    {
      details: [
        { label: t('customers.address'), value: addressLines.join('\n') },
        describeField('contactName', customer.contactName),
      ],
    },
    {
      details: [describeField('phone', phone)],
      action: phone && createLinkAction('call', 'phone-outline', createPhoneUrl(phone)),
    },
    {
      details: [describeField('email', email)],
      action: email && createLinkAction('mail', 'email-outline', createMailUrl(email)),
    },
    {
      details: [
        describeField('paymentTermId', paymentTerm?.name),
        describeField(
          'taxCodeId',
          taxCode && `${taxCode.code} · ${formatPercent(taxCode.ratePercent)}`,
        ),
      ],
    },
    { details: [describeField('vatNumber', customer.vatNumber)] },
    { details: [describeField('notes', customer.notes)] },
  ];

  return rows
    .map((row) => ({ ...row, details: row.details.filter(({ value }) => value) }))
    .filter(({ details }) => details.length > 0);
}
