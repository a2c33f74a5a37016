import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps, type SheetOption } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useBlockUser } from '@/hooks/moderation';
import { useDeleteRoute } from '@/hooks/routes';
import { requestConfirmation, showSuccessToast } from '@/services/feedback';
import { useOpenRouteRename } from './useOpenRouteRename';

export function RouteMenu({ route, ...sheetProps }: ModalSheetProps & { route: Route }): ReactNode {
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const deleteRoute = useDeleteRoute();
  const openRename = useOpenRouteRename(route);
  const { name } = route.line;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'Events that use it, and drivers who saved it, keep their copies.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRoute.mutate(route.id, {
      onSuccess() {
        showSuccessToast('Route deleted');
        navigation.goBack();
      },
    });
  }

  const ownerOptions: SheetOption[] = [
    { icon: 'create-outline', title: 'Rename', onPress: openRename },
    { icon: 'trash-outline', title: 'Delete route', isDestructive: true, onPress: confirmDeletion },
  ];
  const viewerOptions: SheetOption[] = [
    {
      icon: 'flag-outline',
      tone: 'warning',
      title: 'Report route',
      onPress: () => navigation.navigate('Report', { targetType: 'route', targetId: route.id, targetName: name }),
    },
    {
      icon: 'ban-outline',
      title: `Block ${route.owner.displayName}`,
      isDestructive: true,
      onPress: () => blockUser(route.owner),
    },
  ];

  return <OptionsSheet {...sheetProps} title={name} options={route.privacy ? ownerOptions : viewerOptions} />;
}
