import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { passwordSchema } from '../../domain/validation';
import { useAppServices } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { deleteAccount, fetchDeletionSummary } from '../../sync/actions/accountActions';
import { radii, sizes } from '../../theme/tokens';
import { getPasswordProps } from '../auth/authFields';
import { useErrorText } from '../sync/useErrorText';
import { useFormSubmission } from '../sync/useFormSubmission';
import { DeletionSummary } from './DeletionSummary';

const formSchema = z.object({ password: passwordSchema });

interface DeleteAccountSheetProps extends SheetControlProps {
  /** The family's child profiles. */
  childIds?: string[];
  /** The adults who can take over, shown to an owner who must transfer first. */
  ownerChoices?: ReactNode;
}

/** Shows the server's summary of what goes, then asks for the password. */
export function DeleteAccountSheet({
  childIds,
  ownerChoices,
  ...sheetProps
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const [isSummaryAccepted, setIsSummaryAccepted] = useState(false);
  const summaryQuery = useQuery({
    queryKey: ['deletionSummary'],
    queryFn: () => fetchDeletionSummary(sessionManager),
    // Each opening must show current counts.
    gcTime: 0,
  });
  const summary = summaryQuery.data;
  const summaryErrorText = useErrorText(summaryQuery.error);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async ({ password }) => {
    await deleteAccount(sessionManager, password, summary?.deleted_family ? childIds : []);
    showToast({ message: t('account.deletion.done') });
  });

  function renderSheet(title: string, action: ReactNode, content: ReactNode): ReactElement {
    const footer = (
      <>
        <InlineAlert message={errorText} />
        {action}
        <Button variant="raised" label={t('common.cancel')} onPress={sheetProps.onClose} />
      </>
    );
    return (
      <Sheet {...sheetProps} title={title} footer={footer}>
        {content}
      </Sheet>
    );
  }

  if (summaryQuery.isLoadingError) {
    return renderSheet(
      t('account.deletion.title'),
      <Button label={t('common.retry')} onPress={() => summaryQuery.refetch()} />,
      <InlineAlert message={summaryErrorText} />,
    );
  }
  if (summary?.is_ownership_transfer_required) {
    return renderSheet(
      t('family.leave.blockedTitle'),
      null,
      <>
        <Text color="textSecondary">{t('account.deletion.transferMessage')}</Text>
        {ownerChoices}
      </>,
    );
  }
  if (!summary || !isSummaryAccepted) {
    return renderSheet(
      t('account.deletion.title'),
      <Button
        variant="destructive"
        label={t('account.deletion.continue')}
        isDisabled={!summary}
        onPress={() => setIsSummaryAccepted(true)}
      />,
      <>
        <Text color="textSecondary">{t('account.deletion.message')}</Text>
        {summary ? (
          <DeletionSummary summary={summary} />
        ) : (
          <Skeleton height={3 * sizes.row} radius={radii.group} />
        )}
      </>,
    );
  }
  return renderSheet(
    t('account.deletion.passwordTitle'),
    <Button
      variant="destructive"
      label={
        summary.deleted_family
          ? t('account.deletion.confirmWithFamily')
          : t('account.deletion.confirm')
      }
      isBusy={isPending}
      onPress={submitForm}
    />,
    <>
      <Text color="textSecondary">{t('account.deletion.passwordMessage')}</Text>
      <FormTextField
        {...getPasswordProps(t)}
        control={form.control}
        name="password"
        autoComplete="current-password"
        returnKeyType="done"
      />
    </>,
  );
}
