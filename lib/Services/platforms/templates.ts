import type {i18n} from 'i18next';
import {v4 as createUuid} from 'uuid';
import {parseTemplateText} from '../../Helpers/broadcastTitle';
import {removeRow, upsertRow} from '../../Helpers/rows';
import type {RecordService} from '../records';

export interface TemplateService {
  /** Adds a template when `templateId` is omitted. */
  saveTemplate(text: string, templateId?: string): Promise<void>;
  deleteTemplate(templateId: string): Promise<void>;
}

export function createTemplateService({
  records,
  localization,
}: {
  records: RecordService;
  localization: i18n;
}): TemplateService {
  return {
    async saveTemplate(text, templateId = createUuid()) {
      const template = {id: templateId, text: parseTemplateText(text, localization.language)};
      await records.updateRecords(({templates}) => ({templates: upsertRow(templates, template)}));
    },
    deleteTemplate: templateId =>
      records.updateRecords(({templates}) => ({templates: removeRow(templates, templateId)})),
  };
}
