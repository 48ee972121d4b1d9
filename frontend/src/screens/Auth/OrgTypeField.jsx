import { ORG_TYPES } from '@leafwall/core/records/enums.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/content/Icon';
import Words from '../../components/content/Words';
import FieldFrame from '../../components/inputs/FieldFrame';
import { palette, tones } from '../../constants/colors';
import { radius, space } from '../../constants/metrics';
import { useFormField } from '../../hooks/useFormField';

const ICONS = {
  farmer: 'leaf-outline',
  technician: 'clipboard-outline',
  distributor: 'storefront-outline',
  consortium: 'people-outline',
  research: 'flask-outline',
};
const LEAST_TILE_WIDTH = 124;

export default function OrgTypeField() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { value, setValue, error } = useFormField('orgType');
  const width = { flexBasis: LEAST_TILE_WIDTH * fontScale };
  return (
    <FieldFrame label={t('auth.orgType')} error={error}>
      <View role="radiogroup" aria-label={t('auth.orgType')} style={styles.grid}>
        {ORG_TYPES.map((orgType) => {
          const chosen = orgType === value;
          const label = t(`terms.orgType.${orgType}`);
          return (
            <Touchable
              key={orgType}
              role="radio"
              label={label}
              aria-checked={chosen}
              onPress={() => setValue(orgType)}
              style={[styles.tile, width, chosen && styles.chosen]}
            >
              <Icon
                name={chosen ? 'checkmark-circle' : ICONS[orgType]}
                size={24}
                color={palette.action}
              />
              <Words variant="label" centred color={chosen ? tones.good.text : undefined}>
                {label}
              </Words>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.action, backgroundColor: tones.good.tint },
});
