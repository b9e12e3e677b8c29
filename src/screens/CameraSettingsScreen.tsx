import { router } from 'expo-router';

import { TabScreen } from '@/components/camera/TabScreen';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

export const CameraSettingsScreen = () => (
  <TabScreen title="Settings">
    {(camera) => (
      <>
        <RowGroup>
          <Row icon="cctv" title={camera.name} subtitle={camera.model} />
        </RowGroup>
        <Section title="On this phone">
          <RowGroup>
            <Row
              icon="bell"
              title="Notifications"
              subtitle={camera.notifyEnabled ? 'On' : 'Off'}
            />
            <Row
              icon="cog-outline"
              iconColor="muted"
              title="App Settings"
              onPress={() => router.push('/app-settings')}
            />
          </RowGroup>
        </Section>
      </>
    )}
  </TabScreen>
);
