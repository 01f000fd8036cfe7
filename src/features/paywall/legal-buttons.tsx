import { View } from 'react-native';

import { Button } from '@/components/controls/button';

import { openPrivacyPolicy, openTerms } from '../common/legal-links';

const LINK = { role: 'link', variant: 'link', size: 'compact' } as const;

export const LegalButtons = () => (
  <View className="flex-row flex-wrap justify-center gap-x-5">
    {openTerms && <Button {...LINK} label="Terms of Use" onPress={openTerms} />}
    <Button {...LINK} label="Privacy Policy" onPress={openPrivacyPolicy} />
  </View>
);
