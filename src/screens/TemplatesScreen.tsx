import { useState, type ReactElement } from 'react';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { CardList } from '../components/common/CardList';
import { CountedHeading } from '../components/common/CountedHeading';
import { Screen } from '../components/common/Screen';
import { FieldInput } from '../components/form/FieldInput';
import { TemplateCard } from '../components/templates/TemplateCard';
import { TemplateDialog } from '../components/templates/TemplateDialog';
import { loadTemplates, searchTemplates, type Template } from '../devices/templates';

export function TemplatesScreen(): ReactElement {
  const [templates] = useState(loadTemplates);
  const [query, setQuery] = useState('');
  const [selectedTemplate, setSelectedTemplate] = useState<Template | null>(null);
  const matches = searchTemplates(templates, query);

  function renderCard(template: Template): ReactElement {
    const group = matches.filter(({ category }) => category === template.category);
    return (
      <>
        {group[0] === template && <CountedHeading title={template.category} count={group.length} />}
        <TemplateCard template={template} onPress={() => setSelectedTemplate(template)} />
      </>
    );
  }

  return (
    <Screen title="Templates">
      <CardList
        data={matches}
        keyExtractor={({ profile }) => profile.id}
        renderCard={renderCard}
        header={
          <>
            <FieldInput
              label="Search templates"
              placeholder="Search maker or model"
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
            <AppText variant="detail" color="textSecondary">
              Templates come from documentation, not from hardware tests. Check a value against the
              device before you rely on it.
            </AppText>
            {matches.length === 0 && (
              <Banner
                severity="info"
                title="No template matches"
                message="Try fewer words, or go back and add the device’s register map from a file."
              />
            )}
          </>
        }
      />
      {selectedTemplate && (
        <TemplateDialog template={selectedTemplate} onDismiss={() => setSelectedTemplate(null)} />
      )}
    </Screen>
  );
}
