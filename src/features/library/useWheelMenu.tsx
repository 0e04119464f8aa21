import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { findNodeHandle, Keyboard, Platform, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, useConfirm, useToast } from '../../components';
import { useActions } from '../../data';
import type { Wheel } from '../../domain/wheel';
import { createStylesHook, useTheme } from '../../theme';
import { useRunAction } from '../errors';
import { useRequestGrant } from '../lock';

const MENU_INDEXES = { duplicate: 0, delete: 1, cancel: 2 };

/** `anchor` is the view that the menu's popover points at on an iPad. */
export type OpenWheelMenu = (wheel: Wheel, anchor: View | null) => void;

export function useWheelMenu(onDuplicated: () => void): OpenWheelMenu {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, scheme, spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const actions = useActions();
  const runAction = useRunAction();
  const requestGrant = useRequestGrant();
  const confirm = useConfirm();
  const showToast = useToast();

  const duplicateWheel = useCallback(
    async ({ id }: Wheel) => {
      const grant = await requestGrant(id, 'Duplicate wheel');
      if (!grant) return;
      await runAction(async () => {
        await actions.duplicateWheel(id, grant);
        onDuplicated();
        showToast({ icon: 'content-copy', message: 'Wheel duplicated' });
      });
    },
    [actions, onDuplicated, requestGrant, runAction, showToast],
  );

  const deleteWheel = useCallback(
    async ({ id, name }: Wheel) => {
      const isConfirmed = await confirm({
        title: `Delete “${name}”?`,
        message: "This can't be undone. Its draws stay in History.",
        confirmLabel: 'Delete wheel',
        isDestructive: true,
      });
      const grant = isConfirmed && (await requestGrant(id, 'Delete wheel'));
      if (!grant) return;
      await runAction(async () => {
        await actions.deleteWheel(id, grant);
        showToast({ icon: 'trash-can-outline', message: 'Wheel deleted' });
      });
    },
    [actions, confirm, requestGrant, runAction, showToast],
  );

  return useCallback(
    (wheel, anchor) => {
      // On Android the sheet is a view in the app's window, which the search keyboard would cover.
      Keyboard.dismiss();
      showActionSheetWithOptions(
        {
          title: wheel.name,
          options: ['Duplicate', 'Delete', 'Cancel'],
          destructiveButtonIndex: MENU_INDEXES.delete,
          cancelButtonIndex: MENU_INDEXES.cancel,
          // iOS shows the system sheet, which reads only these two.
          anchor: Platform.OS === 'ios' ? (findNodeHandle(anchor) ?? undefined) : undefined,
          userInterfaceStyle: scheme,
          // Android shows the library's own sheet.
          icons: [
            <Icon key="duplicate" name="content-copy" size={22} color={colors.accent} />,
            <Icon key="delete" name="trash-can-outline" size={22} color={colors.danger} />,
            <Icon key="cancel" name="close" size={22} color={colors.textMuted} />,
          ],
          destructiveColor: colors.danger,
          containerStyle: { ...styles.sheet, paddingBottom: bottomInset + spacing.sm },
          titleTextStyle: styles.title,
          textStyle: styles.option,
        },
        (index) => {
          if (index === MENU_INDEXES.duplicate) void duplicateWheel(wheel);
          if (index === MENU_INDEXES.delete) void deleteWheel(wheel);
        },
      );
    },
    [
      showActionSheetWithOptions,
      scheme,
      colors,
      spacing,
      styles,
      bottomInset,
      duplicateWheel,
      deleteWheel,
    ],
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing, shadow, typography }) => ({
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.overlay,
  },
  title: { ...typography.heading, color: colors.text },
  option: { ...typography.bodyStrong, color: colors.text },
}));
