import type { VNode } from "preact";

import { isLicenceExpired } from "../../licences/licence-file.js";
import type { Message } from "../../localization/message.js";
import type { FormState } from "../http/form-submission.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Banner, Card, Figure } from "../ui/containers.js";
import { FormPage } from "../ui/dialog-pages.js";
import { FileField } from "../ui/fields.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { Time } from "../ui/time.js";
import { HealthCard, SecurityCard } from "./overview-cards.js";
import { messages } from "./overview.messages.js";
import type { Overview } from "./overview.service.js";
import { SetupCard } from "./setup-card.js";

function UsageFigure({
  label,
  used,
  total = 0,
}: {
  label: Message;
  used: number;
  total?: number;
}): VNode {
  const { t } = usePage();
  return (
    <Figure label={label} value={t(common.share, { used, total })}>
      <progress value={used} max={Math.max(total, 1)} aria-label={t(label)} />
    </Figure>
  );
}

export function OverviewPage(overview: Overview): VNode {
  const { t, language } = usePage();
  const { licence, usedSeatCount, usedProviderLicenceCount } = overview.usage;
  const needsLicence = !licence || isLicenceExpired(licence);
  return (
    <Layout
      title={t(common.overview)}
      subtitle={licence?.organisation}
      actions={
        <LinkButton
          path="licence"
          label={messages.uploadLicence}
          look={needsLicence ? "filled" : undefined}
        />
      }
    >
      {needsLicence && (
        <Banner tone="danger">{t(licence ? messages.licenceExpired : messages.noLicence)}</Banner>
      )}
      {overview.activeEmployeeCount === 0 && (
        <Banner tone="accent">
          {t(messages.noEmployees)}
          <LinkButton path="employees/import" label={messages.importEmployees} look="small" />
        </Banner>
      )}
      <Card isFlush>
        <div class="figures">
          <UsageFigure label={messages.seats} used={usedSeatCount} total={licence?.seats} />
          <UsageFigure
            label={messages.providerLicences}
            used={usedProviderLicenceCount}
            total={licence?.providerLicences}
          />
          <Figure
            label={messages.activeEmployees}
            value={overview.activeEmployeeCount.toLocaleString(language)}
          />
          <Figure
            label={messages.validUntil}
            value={licence ? <Time value={new Date(licence.expiresAt)} precision="date" /> : "—"}
          />
        </div>
      </Card>
      <div class="columns">
        <div class="stack">
          <HealthCard {...overview} />
          <SecurityCard {...overview} />
        </div>
        <SetupCard />
      </div>
    </Layout>
  );
}

export function LicencePage({ form }: { form?: FormState }): VNode {
  return (
    <FormPage
      title={messages.licence}
      text={messages.uploadHint}
      submitLabel={messages.install}
      backPath=""
      form={form}
      hasFile
    >
      <FileField label={common.file} />
    </FormPage>
  );
}
