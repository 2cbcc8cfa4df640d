import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UserCard } from "@/components/reviewer/users/user-card";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { PagedList } from "@/components/ui/paged-list";
import { ListScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useUserSearchQuery } from "@/hooks/use-review-users";
import { useSearchText } from "@/hooks/use-search-text";

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { searchText, fieldProps } = useSearchText();
  const query = useUserSearchQuery(searchText);
  useRefetchOnFocus(query.refetch);

  return (
    <ListScreen header={<TabHeader title={t("reviewer.users.title")} />}>
      <SearchField label={t("reviewer.users.search")} {...fieldProps} />
      <PagedList
        query={query}
        getKey={(user) => user.id}
        renderItem={(user) => <UserCard user={user} />}
        emptyState={
          <EmptyState
            picture="account-search"
            title={t("reviewer.users.empty.title")}
            message={t("reviewer.users.empty.message")}
          />
        }
      />
    </ListScreen>
  );
}
