import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { Card } from "@/components/ui/card";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export function ArticleScreen({ article }: ScreenProps<"Article">): ReactElement {
  const { t } = useTranslation();
  const sections = Object.values(t(`legal.${article}.sections`, { returnObjects: true }));
  return (
    <Screen header={<Header title={t(`legal.${article}.title`)} />}>
      {sections.map(({ title, body }) => (
        <Card key={title} className="gap-1">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
